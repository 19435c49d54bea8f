import type { DatabaseContext } from '../context';
import { hashText } from '../security/hashing';

/** `identifier` must be normalised by `identifierSchema`. */
export function getIdentifierRef({ collections }: DatabaseContext, identifier: string) {
  return collections.identifiers.doc(hashText(identifier));
}

/** Returns the id of the user who verified `identifier`, or null. */
export async function findUserId(
  context: DatabaseContext,
  identifier: string,
): Promise<string | null> {
  const snapshot = await getIdentifierRef(context, identifier).get();
  return snapshot.data()?.userId ?? null;
}
