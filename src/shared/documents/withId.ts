/**
 * A document together with its Firestore id.
 *
 * Document types take a `Time` parameter: the functions use Firestore's `Timestamp`, and the app
 * uses the default, milliseconds since the Unix epoch.
 */
export type WithId<Document> = Document & { id: string };
