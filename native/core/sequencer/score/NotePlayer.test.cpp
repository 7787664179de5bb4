#include <doctest/doctest.h>

#include "SequencerRig.h"

namespace kb::test {

TEST_CASE_FIXTURE(SequencerRig, "a sounding note gets one note-off, whatever is done to it") {
  setPattern({{0, 1920, 60}});
  setClips({{}});
  start();
  renderTo(24'000);
  SUBCASE("deleted") { setPattern({}); }
  SUBCASE("moved to another pitch") { setPattern({{0, 1920, 64}}); }
  SUBCASE("shortened to before the playhead") { setPattern({{0, 100, 60}}); }
  SUBCASE("its clip deleted") { setClips({}); }
  SUBCASE("its clip moved") { setClips({{kBarTicks, 2 * kBarTicks}}); }
  SUBCASE("its pattern deleted") { send(wire::RemovePattern{kTrack, 1}); }
  SUBCASE("its track deleted") { send(wire::DestroyNode{kTrack}); }
  SUBCASE("stopped") { send(wire::Stop{}); }
  SUBCASE("sought past") { send(wire::Seek{3000}); }
  renderTo(72'000);
  CHECK(onsets() == Frames{0});
  CHECK(ends() == Frames{24'064});
}

TEST_CASE_FIXTURE(SequencerRig, "an edit leaves sounding notes on, and starts none partway") {
  setPattern({{0, 1920, 60}, {0, 1920, 62}});
  setClips({{}});
  start();
  renderTo(24'000);
  setPattern({{0, 1920, 60}, {0, 2880, 62}, {100, 3000, 64}});
  renderTo(kBarFrames);
  CHECK(onsets() == Frames{0, 0});
  CHECK(ends() == Frames{48'000, 72'000});
}

TEST_CASE_FIXTURE(SequencerRig, "a clip repeats its pattern, and cuts the note at its end") {
  setPattern({{0, 1920}});
  setClips({{960, 960 + kBarTicks + 480}});
  start();
  renderTo(3 * kBarFrames);
  CHECK(onsets() == Frames{24'000, 120'000});
  CHECK(ends() == Frames{72'000, 132'000});
}

TEST_CASE_FIXTURE(SequencerRig, "held notes start partway, but one-shots do not") {
  setPattern({{0, 1920, 60}, {0, 1920, 36}, {0, 480, 62}});
  send(wire::SetOneShots{kTrack, std::vector<uint8_t>{36}});
  SUBCASE("after a seek") {
    setClips({{}});
    send(wire::Seek{960});
  }
  SUBCASE("in a trimmed clip") { setClips({{0, 2880, 960}}); }
  start();
  renderTo(kBarFrames);
  CHECK(pitches() == std::vector<uint8_t>{60});
  CHECK(ends() == Frames{24'000});
}

TEST_CASE_FIXTURE(SequencerRig, "a note sounds on only into a clip that continues its own") {
  setPattern({{2880, 1920}});
  setPattern({}, {kTrack, 2, kBarTicks});
  setClips({{0, kBarTicks},
            {kBarTicks, 2 * kBarTicks, 0, 2, true},
            {2 * kBarTicks, 3 * kBarTicks},
            {3 * kBarTicks, 4 * kBarTicks, 0, 2, false}});
  SUBCASE("played through") {
    start();
    renderTo(4 * kBarFrames);
    CHECK(ends() == Frames{120'000, 3 * kBarFrames});
  }
  SUBCASE("started in the later clip") {
    send(wire::Seek{kBarTicks + 480}, wire::Play{-1});
    renderTo(kBarFrames);
    CHECK(ends() == Frames{12'000});
  }
}

TEST_CASE_FIXTURE(SequencerRig, "a note ends before the next of its pitch starts on that frame") {
  setPattern({{0, 2}, {2, 2}});
  setClips({{}});
  start();
  renderTo(1000);
  CHECK(column(told, &Told::kind) ==
        std::vector{Event::kNoteOn, Event::kNoteOff, Event::kNoteOn, Event::kNoteOff});
}

TEST_CASE_FIXTURE(SequencerRig, "swing delays every second step, and keeps notes end to end") {
  setPattern({{0}, {240}, {480}, {720}}, {kTrack, 1, kBarTicks, 75, 240});
  setClips({{}});
  start();
  renderTo(kBarFrames);
  CHECK(onsets() == Frames{0, 9000, 12'000, 21'000});
  CHECK(ends() == Frames{9000, 12'000, 21'000, 24'000});
}

TEST_CASE_FIXTURE(SequencerRig, "a ratchet cuts a note into equal hits, which share one chance") {
  setPattern({{0, 240, 60, 0.5f, 3}}, {kTrack, 1, 960});
  setClips({{0, 100 * 960}});
  start();
  renderTo(100 * 24'000);
  const Frames hits = onsets();
  REQUIRE(hits.size() % 3 == 0);
  CHECK(hits.size() / 3 > 35);
  CHECK(hits.size() / 3 < 65);
  for (size_t at = 0; at < hits.size(); ++at) CHECK(hits[at] % 24'000 == at % 3 * 2000);
}

TEST_CASE("chance differs from pass to pass, and is the same each time the song is played") {
  std::vector<SequencerRig::Note> notes;
  for (uint8_t step = 0; step < 16; ++step) notes.push_back({step * 240, 100, step, 0.5f});
  SequencerRig rig;
  rig.setPattern(notes);
  rig.setClips({{}});
  rig.send(wire::SetLoop{true, 0, kBarTicks}, wire::Play{-1});
  const auto nextBar = [&] {
    rig.told.clear();
    rig.renderTo(rig.context.frame + kBarFrames);
    return rig.pitches();
  };
  const auto first = nextBar(), second = nextBar();
  rig.send(wire::Stop{}, wire::Seek{0}, wire::Play{kBarTicks});
  CHECK(first != second);
  CHECK(nextBar() == first);
}

TEST_CASE_FIXTURE(SequencerRig, "a thousand notes on one tick all end") {
  setPattern(std::vector<Note>(1000), {kTrack, 1, kBarTicks});
  setClips({{}});
  start();
  renderTo(kBarFrames);
  CHECK(onsets().size() == 1000);
  CHECK(heldCount() == 0);
}

}  // namespace kb::test
