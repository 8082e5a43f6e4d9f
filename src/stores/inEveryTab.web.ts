/** Tabs share one storage. Each makes the same change, or one's save would wipe out another's. */
export function inEveryTab<Input>(
  name: string,
  change: (input: Input) => void,
): (input: Input) => void {
  const otherTabs = new BroadcastChannel(name);
  otherTabs.onmessage = ({ data }) => change(data);
  return (input) => {
    change(input);
    otherTabs.postMessage(input);
  };
}
