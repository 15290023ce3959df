import { listMail, waitForValue } from './simulator';

export async function requestCode(app, email) {
  await app.getField('Work e-mail').fill(email);
  await app.getButton('Send code').tap();
}

export function waitForCode(email) {
  return waitForValue(async () => {
    const [newestMail] = await listMail(email);
    return /(?<![\w-])\d{6}(?![\w@])/.exec(newestMail?.text ?? '')?.[0];
  });
}
