export const postingEn = {
  titles: {
    photos: 'What are you selling?',
    edit: 'Edit listing',
    details: 'Check the details',
    preview: 'Listing preview',
  },
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  next: 'Next',
  showPreview: 'Preview',
  publish: 'Publish',
  saveChanges: 'Save changes',
  edit: 'Edit',
  freeOfCharge: 'Posting is free and we take no commission.',
  draftSaved: 'Your draft is saved.',
  signInHint: 'You will sign in before publishing. Your draft is kept.',
  offlineHint: 'We will send the listing as soon as you are online.',
  paused:
    'You can post up to {{listingsPerDay}} listings a day. This one is saved, and you can publish it {{retryTime}}.',
  mediaStoreMissing:
    "Photo storage isn't set up yet, so the listing cannot be published. It stays saved on this phone.",
  photos: {
    camera: 'Camera',
    gallery: 'Gallery',
    cover: 'Cover',
    name: 'Photo {{number}}',
    coverName: 'Photo 1, cover',
    remove: 'Remove photo {{number}}',
    makeCover: 'Make it the cover',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    emptyHint: 'Add 1 to {{maxPhotoCount}} photos. The first is the cover.',
    reorderHint:
      '{{photoCount}} of {{maxPhotoCount}} · Hold and drag a photo to move it.',
    required: 'Add at least one photo.',
    preparing: 'Preparing photos…',
    uploading: 'Uploading photo {{number}}',
    notUploaded: 'Failed',
    uploadFailed_one: 'A photo could not be uploaded.',
    uploadFailed_other: '{{count}} photos could not be uploaded.',
    problems: {
      invalidImage: 'Files that are not pictures were left out.',
      copyFailed: 'Some photos could not be copied. Add them again.',
      storageWriteFailed:
        'A photo could not be saved. Free up some space on this phone.',
    },
  },
  camera: {
    title: 'Camera',
    shutter: 'Shutter',
    done: 'Done',
    photoCount: '{{photoCount}} of {{maxPhotoCount}}',
    denied:
      'We have no access to the camera. Allow it in Settings, or choose photos from the gallery.',
    failed:
      'The camera cannot be used. Try again, or choose photos from the gallery.',
  },
  sellerText: {
    label: 'Write a few sentences',
    placeholder:
      'For example: Selling a Cybex stroller, like new, 180 €, Trnava',
    hint: 'We fill in the title, the price and the other details from them.',
    understood: 'Details from your text',
  },
  fields: {
    title: 'Title',
    priceText: 'Price (€)',
    isGiveaway: 'Give away for free',
    location: 'Town',
    category: 'Category',
    condition: 'Condition',
    description: 'Description',
    choose: 'Choose',
    unspecified: 'Not stated',
    autofilled: 'Filled in from your text',
    locationHint: 'Buyers see only the town and a rough area, not an address.',
  },
  similarPrices_one: '{{count}} similar listing: {{range}}',
  similarPrices_other: '{{count}} similar listings: {{range}}',
  ai: {
    write: 'Write description for me',
    disclosure:
      'The title, category, condition, your text and up to three photos go to an AI.',
    checked: 'I checked it.',
    reviewReason:
      'An AI wrote this text. Confirm or edit it before publishing.',
    reviewRequired: 'An AI wrote the description. Check it before publishing.',
    showText: 'Show the description',
    restore: 'Restore my text',
    offline:
      'The AI needs a connection. You can write the description yourself.',
    unavailable: 'The AI is unavailable, try later.',
  },
  validation: {
    title: {
      tooShort: 'The title needs at least {{titleMinLength}} characters.',
      tooLong: 'The title can have up to {{titleMaxLength}} characters.',
    },
    priceText: {
      empty: 'Enter a price.',
      notANumber: 'Enter an amount in euros, such as 25 or 25.50.',
      tooLow: 'The lowest price is 0.01 €. You can also give it away.',
      tooHigh: 'The highest price is 9 999 999 €.',
    },
    location: { empty: 'Choose a town.' },
    category: { empty: 'Choose a category.' },
    condition: { empty: 'Choose a condition.' },
    description: {
      tooLong:
        'The description can have up to {{descriptionMaxLength}} characters.',
    },
  },
  discardDraft: {
    action: 'Discard draft',
    title: 'Discard this listing?',
    body: 'Its photos and text will be deleted.',
  },
  discardChanges: {
    title: 'Discard your changes?',
    body: 'The listing stays as it was.',
  },
  discardAiEdits: {
    title: 'Discard the edited description?',
    body: 'The text you had before using the AI will replace it.',
  },
  replaceDraft: {
    title: 'Discard your draft?',
    body: 'You have another listing in progress. Its photos and text will be deleted.',
  },
  unavailable: {
    title: 'You cannot edit this listing',
    body: 'Only your own listings that are still on offer can be edited.',
  },
  failedWrite: {
    publishListing: 'The listing was not published.',
    editListing: 'Your changes were not saved.',
  },
};
