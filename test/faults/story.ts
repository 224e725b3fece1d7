import type { Scene } from './scene';

/** Both sides' view of the first capture that a problem names, in the order that it happened. */
export async function storyOf({ history, onPhone, shown }: Scene, problems: string[]) {
  const id = problems.flatMap((problem) => problem.split(' ')).find((word) => onPhone.has(word));
  const { versions } = await history.read();
  const moments = [
    ...versions.map(({ delivery, receivedBytes, ...rest }) => ({
      ...rest,
      side: 'server',
      state: delivery,
      bytes: receivedBytes,
    })),
    ...shown.map(({ backupState, uploadedBytes, ...rest }) => ({
      ...rest,
      side: 'phone ',
      backup: backupState,
      bytes: uploadedBytes,
    })),
  ]
    .filter((moment) => moment.id === id)
    .sort((a, b) => a.at - b.at);

  return moments.map(({ at, side, state, lastError, bytes, sizeBytes, backup }) => {
    const time = `${at - moments[0].at} ms`.padStart(9);
    return `${time}  ${side}  ${state}${lastError ? ` (${lastError})` : ''}, ${bytes}/${sizeBytes} bytes, backup ${backup}`;
  });
}
