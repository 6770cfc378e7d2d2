// The day at the vat. Nothing here is advice on a recipe.
export const makeDay = {
  title: 'Make day',
  // An observation is stored under these very words, so a change here needs the old ones kept too.
  steps: {
    culture_added: 'Culture added',
    rennet_added: 'Rennet added',
    flocculation: 'Flocculation',
    cut: 'Cut',
    cook_ended: 'Cook ended',
    drained: 'Drained',
    milled: 'Milled',
    moulded: 'Moulded',
    out_of_press: 'Out of press',
    salted: 'Salted',
  },
  other: 'Other step',
  empty: {
    live: 'Tap each step as you do it. Tap it again afterwards to add a pH, a temperature or a note.',
    later: 'Tap a step, and give its time.',
  },
  since: 'Since {{step}}',
  rennet: 'rennet',
  sinceLatest: '{{time}} since {{step}}',
  span: '{{from}} to {{to}}',
  hours: '{{hours, number}} h {{minutes}}',
  lastTime: 'Last time: {{recorded}}',
  multiples: 'Flocculation took {{time}}',
  multiple: '× {{factor, number}}',
  multiplesNote: 'Each is that many times as long, counted from the rennet.',
  chart: 'pH by minutes from {{step}}',
  takeOver: {
    cutMinutes: 'Use {{value}} as the cut time',
    millingPh: 'Use {{value}} as the pH at milling',
  },
  logged: '{{step}} at {{time}}',
  newStep: 'Log a step',
  editStep: 'Edit step',
  now: 'Now',
  notAName: 'With a full stop or over 30 characters, this is shown as a note and is not compared.',
  outside:
    'That time, {{time}}, is not within the make day of {{made}}. It will show only under Observations.',
} as const;
