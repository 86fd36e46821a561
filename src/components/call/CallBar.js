const CallBar = () => null;

export default CallBar;
