// Reassembly of multi-frame messages, for ISO 15765 and for the J1939 transport protocol.
// A frame is one of the following; `source` is undefined when the dongle hides headers.
//   { type: 'single', source, pgn, bytes }
//   { type: 'announcement', source, pgn, length }
//   { type: 'segment', source, sequence, isFirst, isFull, bytes }

/**
 * Returns `{ pgn, bytes, isComplete }` for each message, in order of its first frame. An incomplete
 * message has the bytes that came before the gap. Sequence numbers wrap at `sequenceModulus`.
 */
export function assembleMessages(frames, sequenceModulus) {
  const messages = [];
  const announcements = [];
  const openMessages = new Map();

  function takeAnnouncement(source) {
    const index = announcements.findIndex((frame) => [source, undefined].includes(frame.source));
    return index === -1 ? {} : announcements.splice(index, 1)[0];
  }

  function appendSegment(message, { source, sequence, isFull, bytes }) {
    message.bytes = [...message.bytes, ...bytes].slice(0, message.length);
    message.isComplete = message.bytes.length === message.length;
    message.nextSequence = (sequence + 1) % sequenceModulus;
    // After a short segment, later bytes would be at the wrong offset.
    if (message.isComplete || !isFull) openMessages.delete(source);
    else openMessages.set(source, message);
  }

  function startMessage(segment) {
    // Without headers, the segments of two overlapping messages cannot be told apart.
    const isAmbiguous = segment.source === undefined && openMessages.has(undefined);
    const { pgn, length } = takeAnnouncement(segment.source);
    const message = { pgn, length, bytes: [], isComplete: false };
    messages.push(message);
    openMessages.delete(segment.source);
    if (segment.isFirst && !isAmbiguous) appendSegment(message, segment);
  }

  for (const frame of frames) {
    const openMessage = openMessages.get(frame.source);
    if (frame.type === 'single') messages.push({ ...frame, isComplete: true });
    else if (frame.type === 'announcement') announcements.push(frame);
    else if (frame.sequence === openMessage?.nextSequence) appendSegment(openMessage, frame);
    else startMessage(frame);
  }
  return [...messages, ...announcements.map(({ pgn }) => ({ pgn, bytes: [], isComplete: false }))];
}
