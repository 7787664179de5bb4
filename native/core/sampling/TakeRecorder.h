#pragma once

#include <array>

#include "base/EngineContext.h"
#include "device/TransportInfo.h"
#include "messages/input.h"
#include "mixer/Stage.h"

namespace kb::sampling {

// Passes the microphone's sound on to be written, and marks where in it the song was heard.
class TakeRecorder {
 public:
  TakeRecorder(EngineContext& context, const Stage& stage) : context_(context), stage_(stage) {}

  // Control thread.
  void handle(const wire::SetDeviceLatency& message);
  void handle(const wire::StartTake& message);
  void handle(const wire::StopTake& message);

  // Audio thread.
  void record(const TransportInfo& transport) noexcept;

 private:
  static constexpr int kPieceFrames = 12 * kBlockFrames;

  struct Take {
    uint32_t number = 0;  // 0 while nothing is recorded.
    int channels = 1;
    bool isStopping = false;
    int64_t frames = 0, lastMarkFrame = 0;
    bool followsSong = false;
    double reachedTick = 0;
    int pieceFrames = 0;
  };

  void meter() noexcept;
  void followSong(const TransportInfo& transport) noexcept;
  void mark(int blockFrame, double tick) noexcept;
  void gather(int frames) noexcept;
  void sendPiece() noexcept;
  void end() noexcept;

  EngineContext& context_;
  const Stage& stage_;
  Take take_;
  int deviceFrames_ = 0;
  float peak_ = 0;
  std::array<float, 2 * kPieceFrames> piece_{};
};

}  // namespace kb::sampling
