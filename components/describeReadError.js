/** Returns, in the user's words, why an action on a stored notebook failed with `error`. */
export function describeReadError(error) {
  return error.code === 'format-too-new'
    ? 'A newer version of Nibfolio saved it. Update the app and try again.'
    : 'It couldn’t be read from this device’s storage, so it was left as it is. Try again.';
}
