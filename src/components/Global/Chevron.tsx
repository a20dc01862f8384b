import Icon from "./Icon";

const Chevron = () => <Icon name="chevron-forward" size={18} />;

export default Chevron;
