const KIND_BY_MEDIA_TYPE = { image: 'image', video: 'video', audio: 'voice' };
const TAG_BY_KIND = { image: 'img', sticker: 'img', video: 'video', audio: 'audio', voice: 'audio' };

/** A string child becomes a text node, so a message is never parsed as HTML. */
export function createElement(tag, properties, ...children) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export async function readFile(file) {
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
  return {
    kind: KIND_BY_MEDIA_TYPE[file.type.split('/')[0]] ?? 'document',
    name: file.name,
    mime: file.type,
    content: reader.result.split(',')[1],
  };
}

function createFileElement({ kind, name, mime, content }) {
  const url = `data:${mime};base64,${content}`;
  const tag = TAG_BY_KIND[kind];
  return tag ? createElement(tag, { src: url, controls: true }) : createElement('a', { href: url, download: name }, name);
}

function createActionButtons(message, changeMessage) {
  const createButton = (label, onclick) => createElement('button', { type: 'button', className: 'link', onclick }, label);
  const editMessage = () => {
    const text = prompt('New text', message.text);
    if (text) changeMessage('PATCH', '', { text });
  };
  const reactButton = createButton('React', () => changeMessage('PUT', '/reaction', { emoji: message.customerReaction ? '' : '❤️' }));
  return message.isFromBusiness
    ? [reactButton]
    : [reactButton, createButton('Edit', editMessage), createButton('Delete', () => changeMessage('DELETE', ''))];
}

export function createMessageBubble(message, changeMessage) {
  const details = [message.subject, new Date(message.sentAt).toLocaleTimeString(), message.isEdited && 'edited', message.customerReaction, message.businessReaction];
  return createElement(
    'div',
    { className: message.isFromBusiness ? 'bubble business' : 'bubble' },
    ...(message.files ?? []).map(createFileElement),
    createElement('p', { dir: 'auto' }, message.isDeleted ? '(deleted)' : message.text),
    createElement('small', {}, details.filter(Boolean).join(' '), ...createActionButtons(message, changeMessage)),
  );
}
