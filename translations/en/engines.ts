export const engines = {
  unnamed: 'Engine',
  hoursField: {
    label: 'Engine hours',
    previousReading: 'Previous reading: {{hours}} on {{date}}',
    lowerThanRecorded: 'Hours lower than recorded ({{hours}})',
    useNewMeter: 'Enter what the new meter shows.',
    lifetimeTotal: '{{hours}} in total, with the old meter’s hours',
  },
};
