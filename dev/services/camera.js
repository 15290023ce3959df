import { useImperativeHandle, useState } from 'react';
import { Image } from 'react-native';

const PERMISSION_KEY = 'dev:camera-permission';
const PHOTO_SIZE = { width: 1170, height: 2532 };
const CARD_LINES = [
  { text: 'Lana Karim', font: 'bold 62px sans-serif', y: -140 },
  { text: 'Sales director · Zagros Trading', font: '38px sans-serif', y: -72 },
  { text: '+964 770 000 0118', font: '38px sans-serif', y: 130 },
  { text: 'lana@zagros.example', font: '38px sans-serif', y: 192 },
];

function drawCardPhoto() {
  const canvas = Object.assign(document.createElement('canvas'), PHOTO_SIZE);
  const context = canvas.getContext('2d');
  context.fillStyle = '#463a2c';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate(-0.025);
  context.fillStyle = '#eeeadf';
  context.fillRect(-465, -265, 930, 530);
  context.fillStyle = '#222222';
  CARD_LINES.forEach(({ text, font, y }) => {
    context.font = font;
    context.fillText(text, -400, y);
  });
  return { uri: canvas.toDataURL('image/jpeg'), name: 'photo.jpg', mime: 'image/jpeg' };
}

function Preview({ ref, onReady, style }) {
  const [photo] = useState(drawCardPhoto);
  useImperativeHandle(ref, () => ({ takePhoto: async () => photo }));
  return <Image source={{ uri: photo.uri }} style={style} onLayout={onReady} />;
}

const hasPermission = async () => localStorage.getItem(PERMISSION_KEY) !== 'denied';

/** A camera that points at a sample card. Store `denied` under PERMISSION_KEY to refuse access. */
export const camera = { Preview, hasPermission, requestPermission: hasPermission };
