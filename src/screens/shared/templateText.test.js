import { renderTemplate } from './templateText';

it('fills template variables by name and keeps the placeholder of an empty one', () => {
  const template = { text: 'Hi {{1}}, order {{order}}', variables: ['1', 'order'] };
  expect(renderTemplate(template, ['Dana', ''])).toBe('Hi Dana, order {{order}}');
});
