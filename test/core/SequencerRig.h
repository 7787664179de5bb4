#pragma once

#include <set>

#include "RealtimeScope.h"
#include "sequencer/Sequencer.h"

namespace kb::test {

// At 48 kHz, 120 BPM and 4/4.
inline constexpr int kTickFrames = 25, kBarTicks = 3840, kBarFrames = 96'000;

using Frames = std::vector<int64_t>;

// The sequencer alone, on a stage that writes down all that it is told.
class SequencerRig : public Stage {
 public:
  static constexpr uint32_t kTrack = 1;

  struct Note {
    int32_t start = 0, ticks = 240;
    uint8_t pitch = 60;
    float chance = 1;
    uint8_t ratchet = 1;
  };
  struct Clip {
    int32_t start = 0, end = kBarTicks, offset = 0;
    uint32_t pattern = 1;
    uint8_t continues = false;
  };
  struct Told : Event {
    uint32_t strip;
    int64_t at;
  };
  struct Moved {
    uint32_t index;
    float value;
    int64_t at;
  };

  explicit SequencerRig(double rateHz = 48'000, OutsideClock* clock = nullptr)
      : context(rateHz), sequencer(context, *this, clock) {
    for (uint32_t strip = kTrack; strip < kTrack + 4; ++strip) send(wire::SetStrip{strip});
  }

  template <class... Messages>
  void send(const Messages&... messages) {
    (sequencer.handle(messages), ...);
    sequencer.commit();
    context.commands.publish();
  }

  void setPattern(const std::vector<Note>& notes,
                  wire::SetPattern pattern = {kTrack, 1, kBarTicks}) {
    const auto starts = column(notes, &Note::start), durations = column(notes, &Note::ticks);
    const auto pitches = column(notes, &Note::pitch), ratchets = column(notes, &Note::ratchet);
    const auto chances = column(notes, &Note::chance);
    const std::vector<uint8_t> velocities(notes.size(), 127);
    const std::vector<uint32_t> pointCounts(notes.size());
    send(wire::SetPattern{pattern.strip, pattern.pattern, pattern.lengthTicks, pattern.swingPercent,
                          pattern.swingTicks, starts, durations, pitches, velocities, chances,
                          ratchets, pointCounts});
  }

  void setClips(const std::vector<Clip>& clips) {
    send(wire::SetPatternClips{kTrack, 7, column(clips, &Clip::pattern),
                               column(clips, &Clip::start), column(clips, &Clip::end),
                               column(clips, &Clip::offset), column(clips, &Clip::continues)});
  }

  // Keys are named by their pitch.
  void press(uint32_t pitch) { send(wire::PressKey{kTrack, pitch, nowSeconds(), pitch, 100}); }
  void release(uint32_t pitch) { send(wire::ReleaseKey{kTrack, pitch, nowSeconds()}); }

  void start() { send(wire::Play{-1}); }

  // Renders whole blocks, up to a frame counted from the engine's start.
  void renderTo(int64_t frame) {
    context.commands.publish();
    for (; context.frame < frame; context.frame += kBlockFrames) {
      makeRoom(told);
      makeRoom(moved);
      context.heardAtSeconds = nowSeconds() + outputFrames / context.sampleRateHz;
      context.isReportBlock = context.frame / kBlockFrames % 12 == 0;
      {
        const RealtimeScope realtime;
        context.commands.apply();
        transport = sequencer.advance();
      }
      context.commands.collect();
      context.reports.drainInto(context.replies);
    }
  }

  double nowSeconds() const { return startSeconds + context.frame / context.sampleRateHz; }

  std::vector<Told> all(Event::Kind kind, uint32_t strip = kTrack) const {
    std::vector<Told> found;
    std::ranges::copy_if(told, std::back_inserter(found), [&](const Told& event) {
      return event.kind == kind && event.strip == strip;
    });
    return found;
  }
  Frames onsets(uint32_t strip = kTrack) const {
    return column(all(Event::kNoteOn, strip), &Told::at);
  }
  Frames ends() const { return column(all(Event::kNoteOff), &Told::at); }
  std::vector<uint8_t> pitches(uint32_t strip = kTrack) const {
    return column(all(Event::kNoteOn, strip), &Told::pitch);
  }

  // Takes the events in the order in which an instrument gets them.
  size_t heldCount() const {
    auto events = told;
    std::ranges::stable_sort(events, {}, &Told::at);
    std::set<uint32_t> held;
    for (const Told& event : events) {
      if (event.kind == Event::kNoteOn) held.insert(event.id);
      if (event.kind == Event::kNoteOff) held.erase(event.id);
    }
    return held.size();
  }

  template <class Report>
  std::vector<Report> reported() const {
    std::vector<Report> reports;
    wire::each<Report>(context.replies.cells(), [&](Report report) { reports.push_back(report); });
    return reports;
  }

  template <class Item, class Owner, class Field>
  static std::vector<Field> column(const std::vector<Item>& items, Field Owner::*field) {
    std::vector<Field> values(items.size());
    std::ranges::transform(items, values.begin(), field);
    return values;
  }

  void play(uint32_t strip, const Event& event) noexcept override {
    told.push_back({event, strip, context.frame + event.frame});
  }
  void setParam(uint32_t, uint32_t index, float value, int frame) noexcept override {
    moved.push_back({index, value, context.frame + frame});
  }
  void markLive(uint32_t) noexcept override {}
  int latencyFrames() const noexcept override { return mixerFrames; }

  EngineContext context;
  Sequencer sequencer;
  TransportInfo transport;
  std::vector<Told> told;
  std::vector<Moved> moved;
  int mixerFrames = 0, outputFrames = 0;
  double startSeconds = 0;

 private:
  template <class Item>
  static void makeRoom(std::vector<Item>& items) {
    constexpr size_t kRoom = 1 << 14;
    if (items.capacity() - items.size() < kRoom) items.reserve(2 * items.size() + kRoom);
  }
};

}  // namespace kb::test
