export const address = {
  label: 'Address',
  placeholder: 'e.g. 8 rue Royale, Lille',
  hint: 'Number, street, postcode and town.',
  noMatchYet: 'No match yet. Add the postcode and the town.',
  searchFailed: 'The address search failed',
  mapLabel: 'Map of the shop’s position',
  mapUnavailable: 'This device has no map, so the pin cannot be moved here.',
  confirmPin: 'The pin is correct',
  precision: {
    houseNumber: 'Exact address',
    street: 'Street only',
    town: 'Town only',
    postcode: 'Postcode only',
    placed: 'Pin placed',
  },
  pinHelp: {
    houseNumber: 'Tap the map if the door is somewhere else.',
    street: 'We found the street but not the number. Tap the map to put the pin on the door.',
    town: 'We found the town but not the street. Tap the map to put the pin on the door.',
    postcode: 'The pin is in a nearby town with this postcode. Tap the map to put it on the door.',
    placed: 'Customers see the shop here. Tap the map to move the pin.',
  },
  errors: {
    missing: 'Enter the shop’s address.',
    notChosen: 'Choose an address from the suggestions.',
    pinNeeded: 'Place or confirm the pin before saving.',
  },
};
