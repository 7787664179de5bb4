#include <doctest/doctest.h>

#include "EngineRig.h"

namespace kb::test {

TEST_CASE("the realtime guard sees an allocation and its release") {
  int uses = 0;
  {
    const RealtimeScope realtime;
    operator delete(operator new(8));
    uses = RealtimeScope::takeHeapUses();
  }
  CHECK(uses == 2);
}

TEST_CASE("meters are reported 30 times a second at any rate and buffer size") {
  for (const int rateHz : {44'100, 48'000, 96'000}) {
    for (const int bufferFrames : {128, 441, 4096}) {
      EngineRig rig(rateHz, bufferFrames);
      rig.render(2 * rateHz);
      CHECK(rig.reported<wire::Meters>().size() == 60);
    }
  }
}

}  // namespace kb::test
