// An answer is `{ verdict, title, message, needsCheck }`. `verdict` is take, negotiate or decline,
// and `needsCheck` marks an answer that the driver should not yet rely on.
import { assessBroker } from '../carriers/brokerAssessment.js';
import { getHoursAnswer } from './hoursAnswer.js';
import { getPayAnswer } from './payAnswer.js';

const VERDICTS_BY_PRIORITY = ['decline', 'negotiate', 'take'];

/** Answers "is the broker sound?". */
function getBrokerAnswer(broker, now) {
  const { verdict, title, signals } = assessBroker(broker, { now });
  const sentences = [
    broker.snapshot?.registration?.name ?? `MC ${broker.mc}`,
    ...signals.map((signal) => signal.title),
    broker.isStale && 'No fresh answer from FMCSA',
  ];
  return {
    verdict: verdict === 'unsound' ? 'decline' : 'take',
    title: `Broker: ${title.toLowerCase()}`,
    message: sentences.filter(Boolean).join(' · '),
    needsCheck: verdict !== 'sound' || Boolean(broker.isStale),
  };
}

/**
 * Returns `{ verdict, askRate, needsCheck, answers }`. `plan` is a result of `planTrip`, and the
 * optional `broker` a response of `GET /brokers/:number`. The worst answer decides.
 */
export function evaluateLoad(offer, { plan, costProfile, broker, region, now }) {
  const answers = {
    pay: getPayAnswer(offer, costProfile),
    hours: getHoursAnswer(offer, plan, region),
    ...(broker && { broker: getBrokerAnswer(broker, now) }),
  };
  const hasAnswer = (isMatch) => Object.values(answers).some(isMatch);
  const verdict = VERDICTS_BY_PRIORITY.find((candidate) =>
    hasAnswer((answer) => answer.verdict === candidate),
  );
  const isBrokerUnchecked = Boolean(offer.brokerMc) && !broker;
  return {
    verdict,
    askRate: verdict === 'negotiate' ? answers.pay.askRate : undefined,
    needsCheck: isBrokerUnchecked || hasAnswer((answer) => answer.needsCheck),
    answers,
  };
}
