export const photos = {
  camera: 'Camera',
  library: 'Library',
  issuePhoto: 'Issue photo',
  slotPhoto: {before: 'Before photo', after: 'After photo'},
  unreadable:
    'That photo couldn’t be opened, so nothing was changed. Please choose another one.',
  tooMany_one:
    'A job can have up to {{limit}} photo pairs, so only {{count}} more photo fits here. None were added.',
  tooMany_other:
    'A job can have up to {{limit}} photo pairs, so only {{count}} more photos fit here. None were added.',
  damaged: {
    title: 'This photo couldn’t be opened',
    message: 'Its file is missing or damaged. Replace it with another photo.',
  },
  libraryDenied: {
    title: 'Shineproof can’t open your photos',
    message: 'Allow access to your photos in your phone’s settings.',
    useCamera: 'Use the camera',
  },
  import: {
    title_one: 'Adding your photo',
    title_other: 'Adding {{count}} photos',
    progress: 'Photo {{number}} of {{total}}',
    stop: 'Stop',
    unreadable_one: '{{count}} photo couldn’t be opened and was left out.',
    unreadable_other: '{{count}} photos couldn’t be opened and were left out.',
  },
  replace: {
    title: 'Replace photo',
    annotatedTitle: 'Replace this annotated photo?',
    annotatedMessage:
      'The photo and the marks you drew on it will be deleted once you have a new photo.',
    confirm: 'Replace photo',
  },
  remove: {
    title: {
      before: 'Remove the Before photo of {{room}}?',
      after: 'Remove the After photo of {{room}}?',
      issue: 'Remove this photo?',
    },
    message: 'It will be deleted from this job. This can’t be undone.',
    annotatedMessage:
      'The photo and the marks you drew on it will be deleted from this job. This can’t be undone.',
    confirm: 'Remove photo',
  },
};

export const camera = {
  progress: {
    before: 'Before photo {{number}} of {{total}}',
    after: 'After photo {{number}} of {{total}}',
  },
  pairPosition: '{{number}} of {{total}}',
  shutter: 'Take photo',
  retake: 'Retake',
  keepPhoto: 'Keep',
  skip: 'Skip',
  addPair: 'Add pair',
  addPairToRoom: 'Another in {{name}}',
  torch: 'Torch',
  overlayOpacity: 'Before photo overlay',
  saving: 'Saving',
  saveFailed: 'The photo for {{name}} wasn’t saved. {{reason}}',
  chooseFromLibrary: 'Choose from library',
  denied: {
    title: 'Camera access is off',
    message:
      'Allow the camera in your phone’s settings, or use a photo you already have.',
  },
  unavailable: {
    title: 'The camera isn’t available',
    message:
      'Another app may be using it. Try again, or use a photo you already have.',
  },
};

export const photoViewer = {
  annotate: 'Annotate',
  replace: 'Replace',
  remove: 'Remove',
  version: 'Photo version',
  annotated: 'Annotated',
  original: 'Original',
  zoomHint: 'Pinch or double-tap to zoom',
  takenAt: 'Taken {{date}} at {{time}}',
  fromLibrary: 'From your library',
  fromLibraryTakenAt: 'From your library, taken {{date}} at {{time}}',
};

export const annotate = {
  title: 'Annotate',
  clear: 'Clear',
  loading: 'Opening the photo',
  canvas_one: 'Photo with {{count}} mark',
  canvas_other: 'Photo with {{count}} marks',
  tool: 'Tool',
  tools: {arrow: 'Arrow', circle: 'Circle', line: 'Line', text: 'Text'},
  hints: {
    arrow: 'Drag towards what you want to point at',
    circle: 'Drag across what you want to circle',
    line: 'Draw with your finger',
    text: 'Tap to add a label, or drag one to move it',
  },
  color: 'Colour',
  colors: {red: 'Red', yellow: 'Yellow', green: 'Green', white: 'White'},
  labelTitle: 'Add a label',
  labelField: 'Label',
  labelPlaceholder: 'Scratch on arrival',
  tooManyShapes: 'A photo can have up to {{limit}} marks.',
  tooManyPoints:
    'This photo can’t hold any more drawing. Undo a line to draw another.',
};
