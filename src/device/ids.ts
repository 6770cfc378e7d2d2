// Record ids. Hermes has no global `crypto`, so nanoid gets its random bytes from expo-crypto.
import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const generate = customRandom(urlAlphabet, 21, (size) => getRandomValues(new Uint8Array(size)));

export const newId = (): string => generate();
