export const clientForms = {
  newClient: 'New client',
  editClient: 'Edit client',
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  newProperty: 'New property',
  editProperty: 'Edit property',
  propertyLabel: 'Property name',
  propertyLabelExample: 'For example, Flat 2',
  propertyLabelSuggestions: ['Home', 'Office', 'Holiday let'],
  address: 'Address',
};
