/** A parameter's address as one string, to key a map by. */
export const addressKey = ({trackId, paramId}) => `${trackId}\n${paramId}`;
