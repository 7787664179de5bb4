// A Link peer with nothing of Kilnbeat's in it. It starts at 97 BPM, and answers each line
// "TEMPO SECONDS QUANTUM" with "PEERS TEMPO PHASE". A tempo above 0 is first set at that time.

#include <ableton/Link.hpp>
#include <cstdio>

#include "loopback.h"

int main() {
  if (!hasOnlyLoopback()) return 1;
  ableton::Link link(97);
  link.enable(true);
  for (double tempo, seconds, quantum;
       std::scanf("%lf %lf %lf", &tempo, &seconds, &quantum) == 3;) {
    const std::chrono::microseconds time(std::llround(seconds * 1e6));
    auto session = link.captureAppSessionState();
    if (tempo > 0) {
      session.setTempo(tempo, time);
      link.commitAppSessionState(session);
    }
    std::printf("%zu %f %f\n", link.numPeers(), session.tempo(),
                session.phaseAtTime(time, quantum));
    std::fflush(stdout);
  }
}
