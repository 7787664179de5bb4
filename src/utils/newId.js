import uuid from 'react-native-uuid';

/** The 48 random bits that end a UUID: plenty within a song, and short enough for every note. */
export const newId = () => uuid.v4().slice(-12);
