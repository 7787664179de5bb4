#pragma once

#include <functional>
#include <map>
#include <optional>

#include "base/EngineContext.h"
#include "messages/loader.h"

namespace kb::sampling {

// Asks the Loader for audio. In a browser the answers are copied in between two blocks, so only a
// little is asked for at a time. Control thread.
class Courier {
 public:
  // No single request should be for much more than this.
  static constexpr int kChunkFrames = 16384;

  // Gets one channel after the other.
  using Take = std::function<void(std::span<const float>)>;

  explicit Courier(EngineContext& context) : context_(context) {}

  // Null until the Loader has answered. A fault is reported to JavaScript once.
  const wire::AudioInspected* inspect(uint32_t file);

  bool hasRoom() const;
  void fetch(wire::ReadAudio request, Take take);

  void handle(const wire::AudioInspected& answer);
  void handle(const wire::AudioRead& answer);
  void beginPoll() { framesThisPoll_ = 0; }

 private:
  struct Awaited {
    int frames;
    Take take;
  };

  EngineContext& context_;
  std::map<uint32_t, std::optional<wire::AudioInspected>> files_;
  std::map<uint32_t, Awaited> awaited_;
  uint32_t lastTicket_ = 0;
  int framesThisPoll_ = 0, framesAwaited_ = 0;
};

}  // namespace kb::sampling
