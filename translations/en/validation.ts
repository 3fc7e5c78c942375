export const validation = {
  boatRequired: 'Choose a boat.',
  titleRequired: 'Enter a title.',
  tooLong_one: 'Use at most {{count, number}} character.',
  tooLong_other: 'Use at most {{count, number}} characters.',
  notNumber: 'Enter a number.',
  notInteger: 'Enter a whole number.',
  belowMinimum: 'Enter {{minimum, number}} or more.',
  aboveMaximum: 'Enter {{maximum, number}} or less.',
  tooManyDecimals_one: 'Use at most {{count, number}} decimal place.',
  tooManyDecimals_other: 'Use at most {{count, number}} decimal places.',
};
