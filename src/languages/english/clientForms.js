export const clientForms = {
  newClient: 'New client',
  editClient: 'Edit client',
  name: 'Name',
  email: 'E-mail',
  phone: 'Phone',
  newProperty: 'New property',
  editProperty: 'Edit property',
  propertyLabel: 'Property name',
  propertyLabelExample: 'For example, Home or Flat 2',
  address: 'Address',
};
