import { Edition } from "../../components/settings/Edition";
import { Privacy } from "../../components/settings/Privacy";
import { Topic } from "../../components/settings/Topic";
import { Card } from "../../components/ui/Card";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { SectionTitle } from "../../components/ui/SectionTitle";

const About = () => (
  <Screen title="About">
    <Edition />
    <SectionTitle>What leaves your phone</SectionTitle>
    <Privacy />
    <SectionTitle>Credits</SectionTitle>
    <Card>
      <Topic
        icon="earth"
        title="Maps"
        text="© OpenStreetMap contributors, under the Open Database License. Commercial map by Google."
      />
      <Topic
        icon="weather-windy"
        title="Forecasts"
        text="Weather data by Open-Meteo.com, under CC BY 4.0."
      />
      <Topic
        icon="format-font"
        title="Type and icons"
        text="Barlow, under the SIL Open Font License. Material Design Icons, under Apache 2.0."
      />
    </Card>
    <Notice
      title="Not a certified instrument"
      detail="Fly by your instruments and your flight manual. GPS drains the battery, so launch with a full one."
    />
  </Screen>
);

export default About;
