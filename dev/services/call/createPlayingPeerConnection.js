/** Like the phone's RTCPeerConnection, plays every audio track that it receives. */
class PlayingPeerConnection extends RTCPeerConnection {
  audioElements = [];

  constructor(configuration) {
    super(configuration);
    this.addEventListener('track', ({track}) => {
      if (track.kind === 'audio') {
        this.playTrack(track);
      }
    });
  }

  playTrack(track) {
    const audioElement = document.createElement('audio');
    audioElement.dataset.callAudio = '';
    audioElement.autoplay = true;
    audioElement.srcObject = new MediaStream([track]);
    document.body.append(audioElement);
    this.audioElements.push(audioElement);
  }

  close() {
    this.audioElements.forEach(audioElement => audioElement.remove());
    super.close();
  }
}

export const createPlayingPeerConnection = configuration =>
  new PlayingPeerConnection(configuration);
