#include <doctest/doctest.h>

#include "GlazeRig.h"

namespace kb::test {

using P = params::Glaze;

TEST_CASE("the pedal holds lifted keys until it rises, and leaves keys that are still down") {
  GlazeRig rig;
  rig.send(Event::kController, 64, 127);
  rig.press(57);
  rig.press(69);
  rig.lift(57);
  CHECK(rig.steady().dbAt(220) > -30);
  rig.send(Event::kController, 64, 0);
  const Take after = rig.steady();
  CHECK(after.dbAt(220) < -110);
  CHECK(after.dbAt(440) > -30);
}

TEST_CASE("silence ends long releases and the pedal at once, without a click") {
  GlazeRig rig({{P::kReleaseMs, 20'000}});
  rig.send(Event::kController, 64, 127);
  rig.press(45);
  Take take = rig.steady();
  rig.send(Event::kSilence, 0, 0);
  take += rig.render(0.015);
  CHECK_FALSE(rig.sounding);
  CHECK(take.sharpestBend() < take.peak() / 100);

  rig.set({{P::kReleaseMs, 20}});
  rig.press(45);
  rig.render(0.05);
  rig.lift(45);
  CHECK(rig.steady().peak() == 0);
}

TEST_CASE("past 64 voices the oldest note gives way, without a click") {
  for (const double rateHz : kRatesHz) {
    GlazeRig rig({{P::kVelocityToLevel, 1}}, rateHz);
    rig.press(45);
    for (uint8_t pitch = 46; pitch < 46 + 63; ++pitch) rig.press(pitch, 0.001f);
    Take take = rig.steady();
    CHECK(take.dbAt(110) > -30);
    rig.press(120, 0.001f);
    take += rig.render(0.02);
    CHECK(take.sharpestBend() < take.peak() / 100);
    CHECK(rig.steady().dbAt(110) < -110);
  }
}

TEST_CASE("a flood of notes allocates nothing and leaves none hanging") {
  GlazeRig rig({{P::kUnison, 4}});
  for (const Event::Kind kind : {Event::kNoteOn, Event::kNoteOff}) {
    for (uint32_t id = 0; id < 500; ++id)
      rig.play({kind, 0, static_cast<uint8_t>(id % 128), id, 1});
    CHECK(rig.render(0.01).peak() > 0);
  }
  CHECK(rig.steady().peak() == 0);
}

TEST_CASE("a mono voice glides to the newest key, and back to one still held") {
  GlazeRig rig({{P::kVoiceMode, wire::VoiceMode::kMono}, {P::kGlideMs, 400}});
  rig.press(69);
  CHECK(rig.render(0.05).pitchHz() == doctest::Approx(440).epsilon(0.001));
  rig.press(81);
  rig.render(0.19);
  CHECK(rig.render(0.016).pitchHz() == doctest::Approx(hzOfPitch(75)).epsilon(0.01));
  rig.render(0.2);
  CHECK(rig.steady().dbAt(440) < -110);
  rig.lift(81);
  rig.render(0.4);
  CHECK(rig.steady().pitchHz() == doctest::Approx(440));
  rig.lift(69);
  CHECK(rig.steady().peak() == 0);
}

TEST_CASE("an overlapping note starts the envelopes again in Mono, but not in Legato") {
  const auto secondOverFirst = [](wire::VoiceMode mode) {
    GlazeRig rig({{P::kVoiceMode, mode}, {P::kDecayMs, 300}, {P::kSustain, 0.2}});
    rig.press(81);
    const float first = rig.render(0.5).peak();
    rig.press(84);
    return doctest::Approx(rig.render(0.5).peak() / first).epsilon(0.02);
  };
  CHECK(secondOverFirst(wire::VoiceMode::kMono) == 1);
  CHECK(secondOverFirst(wire::VoiceMode::kLegato) == 0.2);
}

TEST_CASE("Legato does not glide across a gap, even while the last note's release sounds") {
  GlazeRig rig({{P::kVoiceMode, wire::VoiceMode::kLegato}, {P::kGlideMs, 2000}});
  rig.press(69);
  rig.render(0.05);
  rig.lift(69);
  rig.press(81);
  CHECK(rig.steady().pitchHz() == doctest::Approx(880));
  rig.press(69);
  CHECK(rig.steady().pitchHz() > 800);
}

}  // namespace kb::test
