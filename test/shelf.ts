// A synthetic cave of aging wheels, W1 upwards, ten to a make.
import { synthetic } from './synthetic';

export function shelf(count, { dueOn = undefined, seed = 1 } = {}) {
  const data = synthetic({ seed, makes: Math.ceil(count / 10), wheels: count });
  data.wheels.forEach((wheel, index) =>
    Object.assign(wheel, { label: `W${index + 1}`, status: 'aging', originalMassG: 1000 })
  );
  data.careTasks = (dueOn ? data.wheels : []).map(({ id, createdAt, updatedAt }) => ({
    id,
    targetType: 'wheel',
    targetId: id,
    type: 'turn',
    dueOn,
    repeatDays: 2,
    state: 'open',
    notify: false,
    createdAt,
    updatedAt,
  }));
  return data;
}
