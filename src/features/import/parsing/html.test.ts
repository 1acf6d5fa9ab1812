import {parseDescription} from './html';

it.each([
  ['One<br>Two<BR/><br>Three', 'One\nTwo\n\nThree'],
  ['<div><p>One\n  line</p>\n<p>Two</p></div>', 'One line\nTwo'],
  ['<ul><li>One<li>Two</ul>', 'One\nTwo'],
  ['<table><tr><th>Beds</th><td>4</td></tr></table>', 'Beds 4'],
  ['<b>Caf&eacute;</b>&nbsp;&#127829; &lt;b&gt;', 'Café 🍕 <b>'],
  [
    '<a href="https://example.org/?a=1&amp;b=2">Menu</a>',
    'Menu (https://example.org/?a=1&b=2)',
  ],
  ['<a href="https://example.org/">example.org</a>', 'example.org'],
  ['<style>p {}</style><script>run()</script><!-- x -->Text', 'Text'],
  ['One\n<b>Two</b>\nThree', 'One\nTwo\nThree'],
  ['I <3 it<br>1 < 2', 'I <3 it\n1 < 2'],
])('converts %j to %j', (html, expected) => {
  expect(parseDescription(html).text).toBe(expected);
});

it.each([
  'One\n\n  Two',
  'Write to <ana@example.org>',
  'example.org/?a=1&copy=2',
])('keeps the plain text %j', text => {
  expect(parseDescription(text).text).toBe(text);
});
