import { formatAnswer, formatDate } from '@haulworthy/domain';
import { COVER_NEED_LABELS } from '../content/insurance/index.js';
import { renderDocument, renderFacts } from './document.js';
import { html } from './html.js';

function renderCoverGroup(label, covers) {
  if (covers.length === 0) return undefined;
  const facts = covers.map(({ name, limit, reason }) => [
    name,
    html`${limit && html`<b>${limit}.</b>`} ${reason}`,
  ]);
  return html`<h2>${label}</h2>
    ${renderFacts(facts)}`;
}

function renderAnswers({ title, questions }, answers) {
  const rows = questions
    .filter(({ code }) => answers[code].length > 0)
    .map(
      (question) =>
        html`<tr>
          <td style="width: 55%">${question.text}</td>
          <td><b>${formatAnswer(question, answers)}</b></td>
        </tr>`,
    );
  return html`<h3>${title}</h3>
    <table class="unbroken" style="table-layout: fixed">
      ${rows}
    </table>`;
}

export function renderInsuranceChecklist({
  steps,
  answers,
  covers,
  checklist,
  tickedCodes,
  settings,
  today,
}) {
  const body = html`
    ${renderFacts([
      ['Name', settings.name],
      ['Business', settings.company],
      ['Prepared', formatDate(today, settings)],
    ])}
    ${Object.entries(COVER_NEED_LABELS).map(([need, label]) =>
      renderCoverGroup(
        label,
        covers.filter((cover) => cover.need === need),
      ),
    )}
    <h2>Details for the quote</h2>
    ${steps.filter((step) => !step.isPrivate).map((step) => renderAnswers(step, answers))}
    <div class="unbroken">
      <h2>Checklist</h2>
      ${checklist.map(({ code, text }) => html`<p>${tickedCodes.includes(code) ? '☑' : '☐'} ${text}</p>`)}
      <p class="muted">Prepared from the applicant’s own answers. It is not insurance advice.</p>
    </div>
  `;
  return renderDocument({ title: 'Insurance quote request', region: settings.region, body });
}
