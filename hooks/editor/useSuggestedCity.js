import { useEffect, useState } from "react";
import { findCurrentCity } from "../../components/Editor/currentCity";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";

/** Returns the current city once it is known, if the user has turned on cities on postmarks. */
export function useSuggestedCity() {
  const { location } = useServices();
  const { locationPostmark } = useSession().user;
  const [city, setCity] = useState(null);

  useEffect(() => {
    if (locationPostmark) {
      findCurrentCity(location).then(setCity);
    }
  }, [location, locationPostmark]);

  return city;
}
