import {createAudioPlayer} from './audioPlayer';
import {createAudioRecorder} from './audioRecorder';
import {createFilePicker} from './filePicker';
import {createFileSystem} from './fileSystem';
import {createImagePicker} from './imagePicker';

export const createChatServices = () => ({
  audioPlayer: createAudioPlayer(),
  audioRecorder: createAudioRecorder(),
  filePicker: createFilePicker(),
  fileSystem: createFileSystem(),
  // With no viewer the app shares the file, which the preview downloads.
  fileViewer: {openFile: async () => false},
  // The browser keeps no image after the page closes.
  imageCache: {clear: async () => {}},
  imagePicker: createImagePicker(),
});
