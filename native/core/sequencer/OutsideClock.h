#pragma once

#include <cstdint>

namespace kb {

// A clock that the song can follow: sync peers, or the app that hosts this one. The platform passes
// it in. Audio thread.
class OutsideClock {
 public:
  struct Question {
    double atSeconds = 0;  // When the block will be heard, on the platform's clock.
    double barQuarters = 4;
    double ownTempoBpm = 120;
  };

  struct Reading {
    enum Leader : uint8_t {
      kNobody,       // The song keeps its own tempo.
      kPeers,        // It takes their tempo, and keeps its bars in phase with theirs.
      kStoppedHost,  // It takes the host's tempo.
      kPlayingHost,  // It also plays, from the host's position.
    };

    Leader leader = kNobody;
    double tempoBpm = 120;
    // The leader's position at some moment, which need not be the one asked about.
    double quarters = 0, atSeconds = 0;
  };

  // Once in each block.
  virtual Reading read(const Question& question) noexcept = 0;

  // The user chose a tempo while this clock led.
  virtual void proposeTempo(double tempoBpm, double atSeconds) noexcept = 0;

 protected:
  ~OutsideClock() = default;
};

}  // namespace kb
