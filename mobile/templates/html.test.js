import assert from 'node:assert/strict';
import { test } from 'node:test';
import { html } from './html.js';

test('a value stays text', () => {
  assert.equal(html`<b>${'<A & "B">'}</b>`.text, '<b>&lt;A &amp; &quot;B&quot;&gt;</b>');
});

test('a nested template is escaped once', () => {
  assert.equal(html`<b>${[html`<i>${'&'}</i>`]}</b>`.text, '<b><i>&amp;</i></b>');
});
