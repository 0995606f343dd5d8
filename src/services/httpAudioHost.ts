// Fetches audio from the app's static file host.
export { createFileAudioHost as createHttpAudioHost } from './fileAudioHost';
