const CallEventSubscriber = () => null;

export default CallEventSubscriber;
