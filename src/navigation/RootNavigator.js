import SessionProviders from "../components/session/SessionProviders";
import { useAccount } from "../hooks/useAccount";
import SignedInNavigator from "./SignedInNavigator";
import SignInNavigator from "./SignInNavigator";

const RootNavigator = () => {
  const { session } = useAccount();
  if (!session) return <SignInNavigator />;
  return (
    <SessionProviders key={session.userId} session={session}>
      <SignedInNavigator />
    </SessionProviders>
  );
};

export default RootNavigator;
