import {chooseFiles, toLocalFile} from './chooseFiles';

export const createFilePicker = () => ({
  pickFile: async () => {
    const [file] = await chooseFiles({});
    return file ? toLocalFile(file) : null;
  },
});
