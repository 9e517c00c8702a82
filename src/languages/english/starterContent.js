const createRoom = (name, ...checklist) => ({name, checklist});

const regularClean = {
  name: 'Regular clean',
  rooms: [
    createRoom(
      'Kitchen',
      'Wipe worktops and splashback',
      'Clean hob and appliance fronts',
      'Scrub sink and polish taps',
      'Empty bins',
      'Vacuum and mop floor',
    ),
    createRoom(
      'Bathroom',
      'Clean and disinfect toilet',
      'Clean bath and shower',
      'Clean basin and taps',
      'Polish mirror and glass',
      'Mop floor',
    ),
    createRoom(
      'Bedroom',
      'Make the bed',
      'Dust surfaces',
      'Polish mirrors',
      'Vacuum floor',
    ),
    createRoom(
      'Living room',
      'Dust surfaces and shelves',
      'Plump cushions and fold throws',
      'Wipe tables',
      'Vacuum floor and rugs',
    ),
    createRoom(
      'Hallway',
      'Dust surfaces and banister',
      'Wipe switches and handles',
      'Vacuum stairs',
      'Vacuum and mop floor',
    ),
  ],
};

const deepClean = {
  name: 'Deep clean',
  rooms: [
    createRoom(
      'Kitchen',
      'Clean inside oven and microwave',
      'Degrease hob and extractor',
      'Clean inside fridge',
      'Wash cupboard doors and handles',
      'Descale sink and taps',
      'Scrub floor and kickboards',
    ),
    createRoom(
      'Bathroom',
      'Descale shower head, screen and taps',
      'Scrub tiles and grout',
      'Clean toilet, base and cistern',
      'Clear plugholes',
      'Dust extractor fan',
      'Scrub floor',
    ),
    createRoom(
      'Bedroom',
      'Vacuum mattress and under the bed',
      'Dust wardrobe tops and lights',
      'Wash skirting boards',
      'Clean inside windows and sills',
      'Vacuum carpet to the edges',
    ),
    createRoom(
      'Living room',
      'Vacuum sofa and under cushions',
      'Dust blinds, frames and lights',
      'Clean radiators and skirting boards',
      'Clean inside windows and sills',
      'Vacuum behind furniture',
    ),
    createRoom(
      'Dining room',
      'Clean table and chairs',
      'Wash skirting boards',
      'Clean inside windows and sills',
      'Vacuum and mop floor',
    ),
    createRoom(
      'Hallway',
      'Remove cobwebs',
      'Wash doors, frames and switches',
      'Clean banister and spindles',
      'Vacuum stairs and mop floor',
    ),
  ],
};

const emptyBedroomChecklist = [
  'Clean inside wardrobes and drawers',
  'Dust lights and remove cobwebs',
  'Wash skirting boards and radiator',
  'Clean inside windows, frames and sills',
  'Wipe door, switches and sockets',
  'Vacuum carpet to the edges',
];

const endOfTenancy = {
  name: 'End of tenancy',
  rooms: [
    createRoom(
      'Kitchen',
      'Clean cupboards and drawers inside and out',
      'Clean worktops and tiles',
      'Descale sink and taps',
      'Clean inside windows and sills',
      'Wash bins',
      'Scrub floor and kickboards',
    ),
    createRoom(
      'Appliances',
      'Clean oven, racks and door glass',
      'Degrease hob, extractor and filter',
      'Defrost and clean fridge and freezer',
      'Clean washing machine drawer and seal',
      'Clean dishwasher and filter',
      'Clean microwave',
    ),
    createRoom(
      'Bathroom',
      'Descale bath, shower and screen',
      'Scrub tiles, grout and sealant',
      'Descale and disinfect toilet',
      'Clean basin, taps and plugholes',
      'Clean cabinet and mirror',
      'Dust extractor fan',
      'Scrub floor',
    ),
    createRoom('Bedroom', ...emptyBedroomChecklist),
    createRoom('Second bedroom', ...emptyBedroomChecklist),
    createRoom(
      'Living room',
      'Vacuum upholstery and under cushions',
      'Dust shelves, blinds and lights',
      'Wash skirting boards and radiator',
      'Clean inside windows, frames and sills',
      'Spot-clean marks on walls',
      'Vacuum and mop floor',
    ),
    createRoom(
      'Hallway',
      'Clean front door and letterbox',
      'Clean inside storage cupboards',
      'Wash skirting boards and banister',
      'Wipe switches and sockets',
      'Vacuum stairs and mop floor',
    ),
    createRoom(
      'Final check',
      'Remove all rubbish',
      'Close and lock windows',
      'Switch off lights and taps',
      'Return keys',
    ),
  ],
};

const holidayLetTurnover = {
  name: 'Holiday let turnover',
  rooms: [
    createRoom(
      'Kitchen',
      'Wash up and empty dishwasher',
      'Empty and wipe fridge',
      'Clean hob, oven and microwave',
      'Restock tea, coffee and supplies',
      'Empty bins and recycling',
      'Vacuum and mop floor',
    ),
    createRoom(
      'Bathroom',
      'Clean and disinfect toilet',
      'Clean shower and clear plughole',
      'Polish basin, taps and mirror',
      'Put out fresh towels',
      'Restock toiletries and toilet roll',
      'Mop floor',
    ),
    createRoom(
      'Bedroom',
      'Change the bed linen',
      'Check mattress protector for stains',
      'Check drawers and under the bed',
      'Dust surfaces',
      'Vacuum floor',
    ),
    createRoom(
      'Living room',
      'Vacuum sofa and arrange cushions',
      'Wipe remotes and switches',
      'Dust surfaces',
      'Set out the guest guide',
      'Vacuum floor and rugs',
    ),
    createRoom(
      'Outside space',
      'Wipe outdoor furniture',
      'Sweep patio or balcony',
      'Put bins out for collection',
    ),
    createRoom(
      'Hallway',
      'Vacuum and mop floor',
      'Set the heating for arrival',
      'Lock windows and doors',
      'Return key to the key safe',
    ),
  ],
};

export const starterContent = {
  roomTemplates: {regularClean, deepClean, endOfTenancy, holidayLetTurnover},
  commonNotes: [
    {
      category: 'Results',
      text: 'The stain is much lighter after treatment but could not be removed completely.',
    },
    {
      category: 'Results',
      text: 'Heavy limescale was treated. It should improve further over the next few visits.',
    },
    {
      category: 'Results',
      text: 'The remaining marks are wear and tear and cannot be cleaned off.',
    },
    {
      category: 'Aftercare',
      text: 'The floor may still be damp. Please take care for the next hour.',
    },
    {
      category: 'Aftercare',
      text: 'Please let the carpet dry fully before putting furniture back.',
    },
    {
      category: 'Aftercare',
      text: 'The window was left on the latch so that the room can air.',
    },
    {
      category: 'Access',
      text: 'Heavy furniture was not moved, so the area behind it was not cleaned.',
    },
    {
      category: 'Access',
      text: 'Personal belongings were left as found and cleaned around.',
    },
    {
      category: 'Access',
      text: 'This room was locked or in use and could not be cleaned today.',
    },
    {
      category: 'Maintenance',
      text: 'Mould has grown into the sealant. It needs replacing rather than cleaning.',
    },
    {
      category: 'Maintenance',
      text: 'The drain is running slowly and may need a plumber.',
    },
    {
      category: 'Supplies',
      text: 'Supplies are running low. Please restock before the next visit.',
    },
  ],
};
