export const boats = {
  title: 'Boats',
  add: 'Add boat',
  total_one: 'boat',
  total_other: 'boats',
  fields: {
    name: 'Name',
    make: 'Make',
    model: 'Model',
    year: 'Year',
    lengthIn: 'Length ({{unit}})',
    registrationNo: 'Registration',
    hullId: 'Hull ID',
    homePort: 'Home port',
  },
  form: {
    newTitle: 'New boat',
    editTitle: 'Edit boat',
    nameRequired: 'Enter the boat’s name.',
    invalidYear: 'Enter a year such as 2009.',
  },
};
