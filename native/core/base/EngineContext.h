#pragma once

#include "base/CommandQueue.h"
#include "base/ReportQueue.h"
#include "base/Signal.h"

namespace kb {

// What every part of the engine shares.
//
// A part takes a message by having a `handle` for it, which runs on the control thread. It may also
// have `commit()`, called after each batch of messages, and `poll()`, called every few
// milliseconds.
struct EngineContext {
  explicit EngineContext(double rateHz) : sampleRateHz(rateHz) {}

  // Fixed for the engine's life: a change of rate makes a new engine.
  const double sampleRateHz;

  CommandQueue commands;  // Control thread to audio thread.
  ReportQueue reports;    // Audio thread to JavaScript.
  wire::Batch replies;    // Control thread to JavaScript.
  wire::Batch requests;   // Control thread to the Loader, whose answers come back as messages.

  // Audio thread: facts about the block being rendered.
  int64_t frame = 0;           // Frames rendered before it.
  double heardAtSeconds = 0;   // When its first frame leaves the speaker, on the platform's clock.
  bool isReportBlock = false;  // True 30 times a second.
  Signal input;                // The microphone's latest whole block, so one block late.
};

}  // namespace kb
