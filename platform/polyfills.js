import { getRandomValues, randomUUID } from 'expo-crypto';

// Hermes has no Web Crypto.
globalThis.crypto ??= { getRandomValues, randomUUID };
