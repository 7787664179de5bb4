import EmptyState from '../../../common/EmptyState';

/** Shown in place of the library until it is read, or if it cannot be. */
const LibraryPending = ({error}) =>
  error ? (
    <EmptyState
      failed
      title="The library could not be read"
      message={`${error.message} Close this sheet and try again.`}
    />
  ) : (
    <EmptyState busy />
  );

export default LibraryPending;
