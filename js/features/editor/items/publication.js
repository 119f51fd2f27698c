/** Returns the key of the sentence that says what publishing over publishedItem does. */
export const getPublishMessageKey = (publishedItem) =>
  publishedItem?.reviewStatus === 'reviewed' ? 'editor.publish.clearsReview' : 'editor.publish.message';

/** An acceptance has one note, whether it is sent from the review or from the content editor. */
export const getAcceptanceNoteId = (contributionId) => `accept:${contributionId}`;
