#pragma once

#include <memory>

#include "base/Wire.h"

namespace kb {

class OutsideClock;
class UnitSource;

// One buffer of the audio device, of any length.
struct DeviceBuffer {
  float* output[2] = {};
  const float* input[2] = {};  // Null with no microphone.
  int frames = 0;
  double heardAtSeconds = 0;  // When its first frame leaves the speaker, on the platform's clock.
  float load = 0;             // The share of real time that recent buffers took to render.
};

// The whole core. A platform gives it two threads, or one that takes both roles in turn.
class Engine {
 public:
  // `units` is where third-party plug-ins come from; with none, each counts as missing.
  explicit Engine(double sampleRateHz, UnitSource* units = nullptr, OutsideClock* clock = nullptr);
  ~Engine();

  // Control thread. The messages of one batch take effect together.
  void receive(wire::Cells batch);

  // Control thread, every few milliseconds. Both batches last until the next call.
  struct Mail {
    wire::Cells reports;   // For JavaScript.
    wire::Cells requests;  // For a Loader, whose answer goes to `receive`.
  };
  Mail poll();

  // Audio thread.
  struct Activity {
    bool playing = false, sounded = false;
  };
  Activity render(const DeviceBuffer& buffer) noexcept;

  // Both roles at once: renders with no speaker, for `BeginCapture` to collect.
  void renderOffline(int blocks);

 private:
  struct Parts;
  std::unique_ptr<Parts> parts_;
};

}  // namespace kb
