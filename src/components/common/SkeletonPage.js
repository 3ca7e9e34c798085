import ScrollPage from "./ScrollPage";
import SkeletonRows from "./SkeletonRows";

const SkeletonPage = () => (
  <ScrollPage>
    <SkeletonRows />
  </ScrollPage>
);

export default SkeletonPage;
