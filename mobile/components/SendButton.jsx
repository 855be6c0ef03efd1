import { IconButton } from './IconButton';

/** The round button at the end of a composer. Two quick presses send two messages. */
export function SendButton(props) {
  return <IconButton repeatable icon="send" tone="primary" size={36} {...props} />;
}
