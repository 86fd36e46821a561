import {createAudioPlayer} from './audioPlayer';
import {createAudioRecorder} from './audioRecorder';
import {createFilePicker} from './filePicker';
import {createFileSystem} from './fileSystem';
import {createFileViewer} from './fileViewer';
import {createImageCache} from './imageCache';
import {createImagePicker} from './imagePicker';

export const createChatServices = ({appState, errorReporter, storage}) => ({
  audioPlayer: createAudioPlayer(),
  audioRecorder: createAudioRecorder(),
  filePicker: createFilePicker(),
  fileSystem: createFileSystem(),
  fileViewer: createFileViewer(),
  imageCache: createImageCache({appState, errorReporter, storage}),
  imagePicker: createImagePicker(),
});
