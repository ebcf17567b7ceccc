import { MAX_GUIDE_ANSWER_LENGTH, toOptions } from '@haulworthy/domain';
import { useState } from 'react';
import { Field, TextBox } from '../../components/form/index.js';
import { CheckRow, Chips } from '../../components/ui/index.js';
import { showErrorToast } from '../../hooks/toast.js';

function TextQuestion({ question, values, progress }) {
  const [text, setText] = useState(values[0] ?? '');

  function changeText(nextText) {
    setText(nextText);
    progress
      .setAnswer(question.code, nextText.trim() ? [nextText.trim()] : [])
      .catch(showErrorToast);
  }

  return (
    <TextBox
      label={question.text}
      hint={question.hint}
      placeholder="Optional"
      multiline={Boolean(question.hint)}
      maxLength={MAX_GUIDE_ANSWER_LENGTH}
      value={text}
      onChangeText={changeText}
    />
  );
}

/**
 * A question of a guide. Each change is saved at once to `progress`, from `useGuideProgress`.
 * `useAction` does not serve here, because it would drop input that arrives during a save.
 */
export function Question({ question, progress, error }) {
  const { code, kind, text, hint } = question;
  const values = progress.answers[code] ?? [];
  if (kind === 'text')
    return <TextQuestion question={question} values={values} progress={progress} />;
  const options = toOptions(question.options);
  return (
    <Field label={text} hint={hint} error={error}>
      {kind === 'single' ? (
        <Chips
          label={text}
          options={options}
          value={values[0]}
          onChange={(value) => progress.setAnswer(code, [value]).catch(showErrorToast)}
        />
      ) : (
        options.map(({ value, label }) => (
          <CheckRow
            key={value}
            label={label}
            isChecked={values.includes(value)}
            onChange={() => progress.toggleAnswer(code, value)}
          />
        ))
      )}
    </Field>
  );
}
