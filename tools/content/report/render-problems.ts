import { formatLocation, groupProblems, type Problem } from '../problem';
import { getFieldName } from '../source/sheet-schemas';
import { html, type Html } from './html';
import type { ReportSection } from './report-elements';

// A longer group starts collapsed, so that every kind is in view.
const MAX_EXPANDED_PROBLEM_COUNT = 5;

/** Problems of one kind differ only in their row, language, and quoted or numeric values. */
function getProblemKind({ file, column = '', message }: Problem): string {
  return [file, getFieldName(column), message.replace(/"[^"]*"|\d[\d,.]*/g, '')].join('\n');
}

function renderGroup(group: Problem[]): Html {
  const listDistinct = (key: 'column' | 'message' | 'remedy'): string[] => [
    ...new Set(group.map((problem) => problem[key] ?? '')),
  ];
  const [first] = group;
  const messages = listDistinct('message');
  const remedies = listDistinct('remedy');
  const rows = group.map(
    (problem) =>
      html`<li>
        <span class="overline">${formatLocation(problem)}</span>
        ${messages.length > 1 ? problem.message : ''} ${remedies.length > 1 ? problem.remedy : ''}
      </li>`,
  );
  const heading = html`<span class="badge failed">${group.length}</span>
    <span>
      <span class="overline"
        >${formatLocation(group.length > 1 ? { file: first.file, column: listDistinct('column').join(', ') } : first)}</span
      >
      <strong>${first.message}${messages.length > 1 ? ' And others like it.' : ''}</strong>
      ${remedies.length > 1 ? '' : first.remedy}
    </span>`;
  if (group.length === 1) {
    return html`<li><div class="problem-heading">${heading}</div></li>`;
  }
  return html`<li>
    <details ${group.length <= MAX_EXPANDED_PROBLEM_COUNT ? 'open' : ''}>
      <summary class="problem-heading">${heading}</summary>
      <ul>
        ${rows}
      </ul>
    </details>
  </li>`;
}

export function createProblemSection(problems: Problem[]): ReportSection {
  return {
    id: 'problems',
    title: 'Problems',
    introduction: 'Grouped by kind. Fix them in your files, then run the check again.',
    listClass: 'card problems',
    items: groupProblems(problems, getProblemKind)
      .sort((first, second) => second.length - first.length)
      .map(renderGroup),
  };
}
