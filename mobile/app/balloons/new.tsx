import { BalloonForm } from "../../components/balloons/BalloonForm";

const NewBalloon = () => <BalloonForm />;

export default NewBalloon;
