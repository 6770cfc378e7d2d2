// Synthetic steps for a make, each as [time of day in UTC, text, pH, °C].
import { sample } from './sample';

export const stepsOf = (make, steps) =>
  steps.map(([time, text, ph = null, tempC = null], index) => {
    const at = `${time.includes('T') ? '' : `${make.date}T`}${time}:00.000Z`;
    return {
      id: `${make.id}-${index}`,
      makeId: make.id,
      wheelId: null,
      at,
      text,
      ph,
      tempC,
      createdAt: at,
      updatedAt: at,
    };
  });

/** The sample, with a day at the vat for each Tomme. */
export function sampleWithSteps(data = sample()) {
  data.observations.push(
    ...stepsOf(data.makes[0], [
      ['08:15', 'Culture added', 6.65],
      ['09:00', 'Rennet added', 6.55, 32],
      ['09:14', 'Flocculation'],
      ['09:42', 'Cut\nClean break', 6.5],
      ['10:05', 'Délactosage'],
    ]),
    ...stepsOf(data.makes[1], [
      ['10:00', 'rennet added', 6.6],
      ['10:55', 'Cut', 6.52],
      ['11:10', 'Cut'],
      ['11:20', 'DELACTOSAGE'],
      ['12:30', 'Milled', 6.2],
    ]),
    ...stepsOf(data.makes[2], [
      ['09:50', 'Cut'],
      ['10:15', 'Stirred', 6.45],
    ])
  );
  return data;
}
