// Passes the microphone's samples to the court mirror, a few blocks at a time.
const BATCH = 2048;

class MicrophoneTap extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= BATCH)
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    return true;
  }
}

registerProcessor('microphone-tap', MicrophoneTap);
